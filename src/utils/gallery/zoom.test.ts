import { keepInFrame, WHOLE_PICTURE, zoomAt } from './zoom'

const FRAME = { width: 400, height: 600 }
const LANDSCAPE = { width: 3200, height: 2400 }

it('keeps what is under the fingers there, and returns to where it began', () => {
    const fingers = { x: 300, y: 250 }
    const closer = zoomAt(WHOLE_PICTURE, 3, fingers, FRAME)
    expect(closer).toEqual({ scale: 3, x: -200, y: 100 })
    expect(zoomAt(closer, 0.01, fingers, FRAME)).toEqual(WHOLE_PICTURE)
    expect(zoomAt(closer, 100, fingers, FRAME).scale).toBe(10)
})

it('stops at the picture’s edge, and centres a side that is shorter than the frame', () => {
    const dragged = (scale) =>
        keepInFrame({ scale, x: -9999, y: 9999 }, LANDSCAPE, FRAME)
    expect(dragged(1.5)).toEqual({ scale: 1.5, x: -100, y: 0 })
    expect(dragged(4)).toEqual({ scale: 4, x: -600, y: 300 })
})
