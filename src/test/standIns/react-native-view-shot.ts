import { Children } from 'react'
import { PixelRatio, Platform, StyleSheet } from 'react-native'
import { camera, pictureBytes, temporaryPath } from '../phone/camera'
import { putFile } from '../phone/disk'
import { shownSources } from './expo-image'

/** Captures a view that holds an image and a stamp, at the view's size times the screen's ratio. */
export async function captureRef(view, { useRenderInContext }) {
    const ios = Platform.OS === 'ios'
    if (view.props.collapsable !== false)
        throw new Error('No view found with that tag')
    if (camera.failingRenders > 0) {
        camera.failingRenders -= 1
        throw new Error('Failed to capture view snapshot')
    }
    const style = StyleSheet.flatten(view.props.style)
    const [width, height] = [style.width, style.height].map((dp) =>
        Math.round(dp * PixelRatio.get()),
    )
    const [image, stamp] = Children.toArray(view.props.children).map(
        (child) => child.props,
    )

    const tooLarge =
        ios && Math.max(width, height) > (useRenderInContext ? 4096 : 2048)
    const blank =
        tooLarge || camera.blankRenders > 0 || !shownSources.has(image.source)
    camera.blankRenders = Math.max(0, camera.blankRenders - 1)
    const { picture } = image.source
    const sharp =
        image.allowDownscaling === false &&
        picture.width === width &&
        picture.height === height
    const shown = blank
        ? { blank }
        : { ...picture, sharp, lines: stamp.lines, corner: stamp.corner }

    const uri = putFile(
        temporaryPath('ViewShot'),
        pictureBytes({ ...shown, width, height }),
    )
    return ios ? uri.replace('file://', '') : uri
}
