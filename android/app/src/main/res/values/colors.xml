<resources>
    <color name="brand">#0B5D66</color>
    <color name="accent">#0B5D66</color>
    <color name="window_background">#F5F7F8</color>
</resources>
