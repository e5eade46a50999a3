export { EquationSolverScreen as default } from '../../features/tools/equation-solver/EquationSolverScreen';
