<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/text_primary</item>
        <item name="colorPrimaryDark">@color/window_background</item>
        <!-- A mid grey keeps selection handles visible on the player, which ignores the theme. -->
        <item name="colorAccent">@color/control</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:textColorHighlight">@color/text_highlight</item>
        <item name="android:windowBackground">@color/window_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <!-- MainActivity replaces this theme with AppTheme. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_background</item>
    </style>
</resources>
