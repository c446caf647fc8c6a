<!-- The ring of assets/icons/logo.svg. Its 88 units fill the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="132"
    android:viewportHeight="132">
    <group android:translateX="22" android:translateY="22">
        <path android:pathData="M19,44a25,25 0,1 1,50 0a25,25 0,1 1,-50 0" android:strokeAlpha="0.45" android:strokeColor="#0B0E14" android:strokeWidth="9" />
        <path android:pathData="M44,19a25,25 0,1 1,-25 25" android:strokeColor="#A9C1FF" android:strokeLineCap="round" android:strokeWidth="9" />
        <path android:fillColor="#5FE3A1" android:pathData="M36,44a8,8 0,1 1,16 0a8,8 0,1 1,-16 0" />
    </group>
</vector>
