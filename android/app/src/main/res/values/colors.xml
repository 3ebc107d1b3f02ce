<resources>
    <color name="background">#F6F6F8</color>
    <color name="accent">#5338D6</color>
</resources>
