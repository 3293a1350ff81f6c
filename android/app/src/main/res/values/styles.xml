<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The launch screen. -->
        <item name="android:windowBackground">@color/agency</item>
        <!-- The date and time pickers, and the text cursor. -->
        <item name="colorAccent">@color/agency_accent</item>
    </style>
</resources>
