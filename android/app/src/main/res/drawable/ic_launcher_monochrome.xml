<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M47,39C57,39 64,53 64,63C64,73 57,79 47,79C37,79 30,73 30,63C30,53 37,39 47,39ZM41,58a2.25,3 0 1 0 0,6a2.25,3 0 1 0 0,-6ZM54,58a2.25,3 0 1 0 0,6a2.25,3 0 1 0 0,-6ZM45,65h5a2.5,2.75 0 0 1 -5,0Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M58,26Q59,31 64,32Q59,33 58,38Q57,33 52,32Q57,31 58,26Z" />
        <group android:rotation="12" android:pivotX="70.5" android:pivotY="66">
            <path android:fillColor="#FFFFFF" android:pathData="M66,59V38a4.5,4.5 0 0 1 9,0V59ZM65.5,60h10v3l-1.5,1.5V73a3.5,3.5 0 0 1 -7,0V64.5l-1.5,-1.5Z" />
        </group>
    </group>
</vector>
