<resources>
    <color name="background">#0B0E14</color>
    <color name="primary">#A9C1FF</color>
</resources>
