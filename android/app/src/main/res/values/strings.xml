<resources>
    <string name="app_name">Cumulo</string>
</resources>
