<resources>
    <color name="bootsplash_background">#f8f2e8</color>
</resources>
