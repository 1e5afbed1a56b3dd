<resources>
    <string name="app_name">ثبات</string>
</resources>
