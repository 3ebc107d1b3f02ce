<resources>
    <string name="app_name">Schemaproof</string>
</resources>
