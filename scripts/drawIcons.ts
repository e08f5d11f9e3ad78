// Draws the app icon, the splash mark and the favicon into assets/.
import sharp from 'sharp'

const BLUE = '#0A5687'

/** A summit inside a viewfinder, with a fix above it. */
const mark = (scale: number, fix = '#FF9466') => `
<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
  <path d="M192 352V192h160M672 192h160v160M832 672v160H672M352 832H192V672"
        fill="none" stroke="#fff" stroke-width="48" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M284 704l168-300 104 176 62-88 122 212z" fill="#fff" stroke="#fff" stroke-width="20" stroke-linejoin="round"/>
  <circle cx="640" cy="356" r="56" fill="${fix}"/>
</g>`
const ground = `<rect width="1024" height="1024" fill="${BLUE}"/>`

const PICTURES = [
    { name: 'icon', size: 1024, drawing: ground + mark(1) },
    { name: 'mark', size: 216, drawing: ground + mark(1) },
    // Android masks all but the middle two thirds.
    { name: 'icon-foreground', size: 1024, drawing: mark(0.62) },
    { name: 'icon-notification', size: 96, drawing: mark(1.4, '#fff') },
]

for (const { name, size, drawing } of PICTURES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`
    void sharp(Buffer.from(svg)).resize(size).png().toFile(`assets/${name}.png`)
}
