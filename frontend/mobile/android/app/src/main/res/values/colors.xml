<resources>
    <color name="launcher_background">#2C6E49</color>
    <color name="primary">#2C6E49</color>
    <color name="background">#FFFFFF</color>
    <color name="text">#1A1C1A</color>
    <color name="text_muted">#4A534B</color>
</resources>
