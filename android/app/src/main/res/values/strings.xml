<resources>
    <string name="app_name" translatable="false">Plantroom</string>
</resources>
