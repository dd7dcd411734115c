<resources>
    <string name="app_name">Cuspid</string>
</resources>
