<resources>
    <color name="brand_green">#14492A</color>
    <color name="window_background">#F5F8F3</color>
    <color name="primary">#2E7D32</color>
</resources>
