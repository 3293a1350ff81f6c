<resources>
    <color name="agency_accent">#B9A8FF</color>
</resources>
