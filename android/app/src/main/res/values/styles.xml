<resources>
    <!-- The window shows the launch screen until React Native draws over it. -->
    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/hero</item>
        <item name="android:navigationBarColor">@color/hero</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The date picker, the text cursor and the selection handles. -->
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/primary</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />
</resources>
