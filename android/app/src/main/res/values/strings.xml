<resources>
    <string name="app_name">Idol Fan</string>
</resources>
