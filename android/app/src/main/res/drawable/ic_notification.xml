<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M12,2Q13,11 22,12Q13,13 12,22Q11,13 2,12Q11,11 12,2Z" />
</vector>
