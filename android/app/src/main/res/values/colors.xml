<resources>
    <color name="background">#F4F6FB</color>
    <color name="icon_background">#25396F</color>
    <color name="primary">#2449B3</color>
</resources>
