<!-- The logo at 96 dp, on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path
            android:pathData="M50.4,13.6 A26,26 0 1,0 50.4,50.4"
            android:strokeColor="#5ED4D4"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:pathData="M22,32.5 l7.5,7.5 L46,24"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6.5" />
    </group>
</vector>
