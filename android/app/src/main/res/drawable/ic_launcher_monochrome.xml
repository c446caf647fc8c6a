<!-- A themed launcher reads only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="132"
    android:viewportHeight="132">
    <group android:translateX="22" android:translateY="22">
        <path android:pathData="M19,44a25,25 0,1 1,50 0a25,25 0,1 1,-50 0" android:strokeAlpha="0.3" android:strokeColor="#FFFFFF" android:strokeWidth="9" />
        <path android:pathData="M44,19a25,25 0,1 1,-25 25" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="9" />
        <path android:fillColor="#FFFFFF" android:pathData="M36,44a8,8 0,1 1,16 0a8,8 0,1 1,-16 0" />
    </group>
</vector>
