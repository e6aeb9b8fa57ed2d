<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <!-- Scaled into an adaptive icon's safe zone. -->
    <group android:scaleX="0.58" android:scaleY="0.58" android:translateX="25" android:translateY="25">
        <path android:fillColor="@color/accent" android:pathData="M99,50 L84.6,64.3 L84.6,84.6 L64.3,84.6 L50,99 L35.7,84.6 L15.4,84.6 L15.4,64.3 L1,50 L15.4,35.7 L15.4,15.4 L35.7,15.4 L50,1 L64.3,15.4 L84.6,15.4 L84.6,35.7 Z" />
        <path android:pathData="M29,39 L39,64 L50,44 L61,64 L71,39"
            android:strokeColor="@color/background" android:strokeWidth="7"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
