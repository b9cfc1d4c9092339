<resources>
    <color name="background">#F5F4F0</color>
    <color name="primary">#17475E</color>
    <color name="icon_background">#17475E</color>
</resources>
