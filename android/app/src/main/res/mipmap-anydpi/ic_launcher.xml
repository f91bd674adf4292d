<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-18" android:translateY="-18">
        <path android:fillColor="#000000" android:pathData="M32,18h44a14,14 0 0 1 14,14v44a14,14 0 0 1 -14,14h-44a14,14 0 0 1 -14,-14v-44a14,14 0 0 1 14,-14z" />
        <path android:fillColor="#3A3A3A" android:pathData="M54,32h0a1,1 0 0 1 1,1v42a1,1 0 0 1 -1,1h0a1,1 0 0 1 -1,-1v-42a1,1 0 0 1 1,-1z" />
        <path android:fillColor="#5F9EA0" android:pathData="M0.5,35.5h107a0.5,0.5 0 0 1 0.5,0.5v0a0.5,0.5 0 0 1 -0.5,0.5h-107a0.5,0.5 0 0 1 -0.5,-0.5v0a0.5,0.5 0 0 1 0.5,-0.5z" />
        <path android:fillColor="#5F9EA0" android:pathData="M0.75,47.25h106.5a0.75,0.75 0 0 1 0.75,0.75v0a0.75,0.75 0 0 1 -0.75,0.75h-106.5a0.75,0.75 0 0 1 -0.75,-0.75v0a0.75,0.75 0 0 1 0.75,-0.75z" />
        <path android:fillColor="#5F9EA0" android:pathData="M1,59h106a1,1 0 0 1 1,1v0a1,1 0 0 1 -1,1h-106a1,1 0 0 1 -1,-1v0a1,1 0 0 1 1,-1z" />
        <path android:fillColor="#5F9EA0" android:pathData="M1.25,70.75h105.5a1.25,1.25 0 0 1 1.25,1.25v0a1.25,1.25 0 0 1 -1.25,1.25h-105.5a1.25,1.25 0 0 1 -1.25,-1.25v0a1.25,1.25 0 0 1 1.25,-1.25z" />
        <path android:fillColor="#5F9EA0" android:pathData="M42,41h0a7,7 0 0 1 7,7v0a7,7 0 0 1 -7,7h0a7,7 0 0 1 -7,-7v0a7,7 0 0 1 7,-7z" />
        <path android:fillColor="#5F9EA0" android:pathData="M66,53h0a7,7 0 0 1 7,7v0a7,7 0 0 1 -7,7h0a7,7 0 0 1 -7,-7v0a7,7 0 0 1 7,-7z" />
        <path android:fillColor="#DAA520" android:pathData="M37,64h10a3,3 0 0 1 3,3v10a3,3 0 0 1 -3,3h-10a3,3 0 0 1 -3,-3v-10a3,3 0 0 1 3,-3z" />
    </group>
</vector>
