<resources>
    <color name="launch_background">#23054D</color>
    <color name="accent">#FFD54F</color>
</resources>
