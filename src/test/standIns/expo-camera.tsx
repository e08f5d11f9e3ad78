import { Component } from 'react'
import { Platform } from 'react-native'
import { camera, pictureBytes, temporaryPath } from '../phone/camera'
import { freeBytes, putFile } from '../phone/disk'
import { never } from '../phone/world'

const OPENS_IN_MS = 40
const SHOOTS_IN_MS = 200

const permission = async () => ({
    granted: camera.permission === 'granted',
    canAskAgain: camera.permission !== 'refused',
})

export const Camera = {
    getCameraPermissionsAsync: permission,
    requestCameraPermissionsAsync: () => {
        if (camera.permission === 'unasked') camera.permission = camera.answer
        return permission()
    },
}

export class CameraView extends Component {
    componentDidMount() {
        camera.open = this.props
        this.opening = setTimeout(() => {
            this.ready = !camera.inUseElsewhere
            if (this.ready) this.props.onCameraReady()
            else this.props.onMountError({ message: 'Camera in use' })
        }, OPENS_IN_MS)
    }
    componentDidUpdate() {
        camera.open = this.props
    }
    componentWillUnmount() {
        clearTimeout(this.opening)
        camera.open = null
        this.ready = false
    }
    async takePictureAsync({ skipProcessing }) {
        const ios = Platform.OS === 'ios'
        if (ios && (this.shooting || !this.ready))
            throw new Error('Camera is not ready yet')
        this.shooting = true
        await new Promise((resolve) => setTimeout(resolve, SHOOTS_IN_MS))
        this.shooting = false
        if (!this.ready) return never()

        const { width, height, orientation } = camera.sensor
        const turned = !ios && !skipProcessing && orientation >= 5
        const stored = turned
            ? { width: height, height: width, orientation: 1 }
            : camera.sensor
        const { facing, mirror = false } = this.props
        const bytes = pictureBytes({
            ...stored,
            facing,
            mirror,
            number: camera.picturesTaken + 1,
        })
        if (bytes.length > freeBytes())
            throw new Error('Failed to save the image')
        camera.picturesTaken += 1
        return { uri: putFile(temporaryPath('Camera'), bytes), width, height }
    }
    render() {
        return null
    }
}
