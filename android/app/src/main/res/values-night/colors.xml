<resources>
    <color name="background">#0F171D</color>
    <color name="primary">#8CC6E0</color>
</resources>
