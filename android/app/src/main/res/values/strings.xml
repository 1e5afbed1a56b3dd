<resources>
    <string name="app_name">Thabat</string>
</resources>
