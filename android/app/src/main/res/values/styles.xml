<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/earshot_background</item>
        <item name="colorAccent">@color/earshot_primary</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/earshot_background</item>
        <item name="bootSplashLogo">@drawable/splash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

    <!-- Overrides the playback notification's icon in react-native-audio-api. -->
    <drawable name="audio_api_small_icon">@drawable/ic_notification</drawable>
</resources>
