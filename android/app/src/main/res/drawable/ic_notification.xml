<!-- The paths are those of docs/images/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-12" android:translateY="-12">
        <path
            android:pathData="M36,15h18a3,3 0 0 1 3,3v11a3,3 0 0 1 -3,3h-18a3,3 0 0 1 -3,-3v-11a3,3 0 0 1 3,-3z M17,41.5h5a2,2 0 0 1 2,2v11.5a2,2 0 0 1 -2,2h-5a2,2 0 0 1 -2,-2v-11.5a2,2 0 0 1 2,-2z"
            android:strokeColor="#ffffff"
            android:strokeWidth="2.4" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M22.1,38.6L28.2,22.6L24.3,22.2L21.1,38.2z M28.7,21.3L29.7,18.7L25.1,18.1L24.5,20.9z M26.0,41.2L33.8,35.7L30.2,33.1L25.2,40.4z M27.4,46.7L45.9,41.7L43.9,38.4L27.0,45.7z M47.0,41.4L50.6,40.5L48.3,36.4L45.1,37.9z M51.7,40.2L53.7,39.6L51.3,35.2L49.5,36.0z" />
    </group>
</vector>
