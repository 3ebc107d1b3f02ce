<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- The app draws its own fields, and AppCompat's background can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <!-- From Android 12, the system draws the launcher icon on windowSplashScreenBackground. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>

</resources>
