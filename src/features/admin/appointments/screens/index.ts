import { AppointmentsScreen } from './AppointmentsScreen';
import { BookAppointmentScreen } from './BookAppointmentScreen';
import { MoveAppointmentScreen } from './MoveAppointmentScreen';

export const appointmentScreens = {
  Appointments: AppointmentsScreen,
  BookAppointment: BookAppointmentScreen,
  MoveAppointment: MoveAppointmentScreen,
};
