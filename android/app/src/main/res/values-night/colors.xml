<resources>
    <color name="window_background">#0D1512</color>
    <color name="primary">#74CE7C</color>
</resources>
