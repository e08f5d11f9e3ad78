import sharp from 'sharp'

async function greyPixels(image) {
    const { data, info } = await sharp(image)
        .greyscale()
        .raw()
        .toBuffer({ resolveWithObject: true })
    return { data, width: info.width, height: info.height }
}

/** In dB, over the top two thirds of two pictures, where no stamp lies. */
export async function psnrAboveStamp(first, second) {
    const [a, b] = await Promise.all(
        [first, second].map((image) =>
            sharp(image).removeAlpha().raw().toBuffer(),
        ),
    )
    const count = Math.floor(a.length * (2 / 3))
    let squares = 0
    for (let i = 0; i < count; i++) squares += (a[i] - b[i]) ** 2
    return 10 * Math.log10(255 ** 2 / (squares / count))
}

/**
 * The rows of white writing near the bottom of a picture that has no white of its own,
 * each as the fractions of the width at which it starts and ends.
 */
export async function writtenRows(image) {
    const { data, width, height } = await greyPixels(image)
    const rows = []
    let lastY = -Infinity
    for (let y = Math.round(height * 0.6); y < height; y++) {
        const line = data.subarray(y * width, (y + 1) * width)
        const left = line.findIndex((value) => value > 235)
        if (left < 0) continue
        if (y - lastY > Math.min(width, height) / 200)
            rows.push({ left: 1, right: 0 })
        lastY = y
        const row = rows.at(-1)
        row.left = Math.min(row.left, left / width)
        row.right = Math.max(
            row.right,
            line.findLastIndex((value) => value > 235) / width,
        )
    }
    return rows
}
