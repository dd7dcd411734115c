<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/hero" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <!-- A themed icon uses only the drawable's alpha. -->
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
