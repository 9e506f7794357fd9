<resources>
    <color name="bootsplash_background">#2a2420</color>
</resources>
