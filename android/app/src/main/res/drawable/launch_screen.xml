<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item
        android:width="96dp"
        android:height="96dp"
        android:drawable="@drawable/launch_icon"
        android:gravity="center" />
</layer-list>
