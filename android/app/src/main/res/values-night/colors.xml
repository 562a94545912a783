<resources>
    <color name="accent">#5CC8D1</color>
    <color name="window_background">#0E1519</color>
</resources>
