<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Also removes the permission if a library declares it. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
