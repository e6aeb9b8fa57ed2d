<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="100" android:viewportHeight="100">
    <path android:fillColor="#ffffff" android:pathData="M99,50 L84.6,64.3 L84.6,84.6 L64.3,84.6 L50,99 L35.7,84.6 L15.4,84.6 L15.4,64.3 L1,50 L15.4,35.7 L15.4,15.4 L35.7,15.4 L50,1 L64.3,15.4 L84.6,15.4 L84.6,35.7 Z" />
</vector>
