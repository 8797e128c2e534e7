<resources>
    <color name="background">#0A0D22</color>
    <color name="selected">#BFC8FF</color>
</resources>
