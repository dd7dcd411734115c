<!-- The logo at 48 dp, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="40" android:translateY="40">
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
