/** Photos lie on black in every theme, and what is drawn over them must read on snow and at night. */
export const PHOTO_COLOURS = {
    ground: '#000000',
    ink: '#FFFFFF',
    plate: 'rgba(0, 0, 0, 0.65)',
}
