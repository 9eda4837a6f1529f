<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/window_background" />
    <item
        android:width="144dp"
        android:height="144dp"
        android:drawable="@drawable/ic_launcher_circle"
        android:gravity="center" />
</layer-list>
