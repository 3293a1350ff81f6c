<resources>
    <string name="app_name">IdolFanCompanion</string>
</resources>
