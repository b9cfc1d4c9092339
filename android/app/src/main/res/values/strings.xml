<resources>
    <string name="app_name" translatable="false">Paraphe</string>
</resources>
