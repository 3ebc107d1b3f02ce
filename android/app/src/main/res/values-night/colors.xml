<resources>
    <color name="background">#0D0D12</color>
    <color name="accent">#A898FF</color>
</resources>
