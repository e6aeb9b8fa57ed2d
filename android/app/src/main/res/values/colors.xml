<resources>
    <color name="background">#1a1a1a</color>
    <color name="accent">#81b0ff</color>
    <color name="dialog_accent">#1c58b8</color>
</resources>
