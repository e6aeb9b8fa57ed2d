<resources>
    <color name="dialog_accent">@color/accent</color>
</resources>
