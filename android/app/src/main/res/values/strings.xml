<resources>
    <string name="app_name">Paraphe</string>
</resources>
