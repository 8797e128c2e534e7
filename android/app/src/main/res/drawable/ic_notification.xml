<vector
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
    <group android:translateX="2" android:translateY="1">
        <path
            android:pathData="M51.2,15.9A25,25 0 1 0 51.2,48.1"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="10" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M20,35a6.5,6.5 0 0 1 13,0a6.5,6.5 0 0 1 -13,0zM25.5,29a9,9 0 0 1 18,0a9,9 0 0 1 -18,0zM36,34.5a7,7 0 0 1 14,0a7,7 0 0 1 -14,0zM26.5,32.5h16.5v9h-16.5z" />
    </group>
</vector>
