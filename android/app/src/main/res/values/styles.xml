<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Some vendors invert an app's colours in dark mode unless it opts out. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowBackground">@color/canvas</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/canvas</item>
        <item name="bootSplashLogo">@drawable/splash_mark</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

</resources>
