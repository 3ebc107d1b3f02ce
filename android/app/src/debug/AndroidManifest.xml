<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- This build type loads its JavaScript from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
