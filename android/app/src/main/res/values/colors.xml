<resources>
    <color name="agency">#5B3FD6</color>
    <color name="agency_accent">@color/agency</color>
</resources>
