<!-- The values come from src/theme/colors.ts. -->
<resources>
    <color name="background">#F8F9FC</color>
    <color name="brand_dark">#0D112B</color>
    <color name="selected">#1A2151</color>
</resources>
